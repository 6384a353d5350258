import {object} from 'yup';
import {VERSION} from '../versions.js';
import {choice, listOf, matching, required} from './fields.js';

export const ERROR_NAME = /^[A-Za-z]{1,40}$/;
/** `function@file:line:column` */
export const STACK_FRAME = /^[\w$.]{0,40}@[\w.-]{1,70}:\d{1,9}:\d{1,9}$/;
export const MAX_FRAMES = 20;

/** It has no field for the error's message, which can quote a token or what someone typed. */
export const crashSchema = object({
  platform: required(choice(['android', 'ios', 'web'])),
  version: required(matching(VERSION)),
  name: required(matching(ERROR_NAME)),
  frames: required(listOf(matching(STACK_FRAME), {min: 0, max: MAX_FRAMES})),
});
