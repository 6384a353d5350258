import {DAY} from './time.js';

/** Text is measured in code points, after `cleanText`. */
export const LIMITS = {
  email: {min: 3, max: 254},
  password: {min: 10, max: 128},
  displayName: {min: 2, max: 40},
  homeCity: {min: 2, max: 80},
  communityName: {min: 3, max: 60},
  description: {min: 0, max: 1000},
  rules: {min: 0, max: 1000},
  post: {min: 1, max: 2000},
  postImages: {min: 0, max: 4},
  planTitle: {min: 3, max: 80},
  placeName: {min: 1, max: 120},
  capacity: {min: 2, max: 500},
  pricePyg: {min: 0, max: 10_000_000},
  message: {min: 1, max: 1000},
  reportNote: {min: 0, max: 500},
  search: {min: 0, max: 120},
  placeSearch: {min: 0, max: 2000},
  pageSize: {min: 1, max: 100},
};

export const CODE_DIGITS = 6;
export const CODE_TRIES = 5;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_MAP_PLANS = 500;
export const MAX_PLAN_DURATION = 7 * DAY;
export const CANCELLED_IN_CALENDAR = 7 * DAY;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 210_000_000;
export const MAX_IMAGE_SIDE = 1600;
