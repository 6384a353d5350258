import {object} from 'yup';
import {CATEGORIES, VISIBILITIES} from '../choices.js';
import {LIMITS} from '../limits.js';
import {nameKey} from '../text.js';
import {pageQuery} from './common.js';
import {
  checked,
  choice,
  clientId,
  flag,
  line,
  listOf,
  required,
  text,
  uploadUrl,
} from './fields.js';

export const communitySchema = object({
  name: required(
    checked(
      line(LIMITS.communityName),
      name => name && !/[^\p{P}\s]/u.test(nameKey(name)) && 'blank',
    ),
  ),
  category: required(choice(CATEGORIES)),
  description: text(LIMITS.description),
  rules: text(LIMITS.rules),
  coverUrl: uploadUrl().nullable(),
  visibility: choice(VISIBILITIES),
});

export const communityEditSchema = communitySchema.partial();

export const discoverQuery = pageQuery.shape({
  q: line(LIMITS.search),
  category: choice(CATEGORIES),
});

const memberStatus = choice(['active', 'pending', 'banned']);

export const membersQuery = pageQuery.shape({
  status: memberStatus.default('active'),
  q: line(LIMITS.search),
});

export const memberChangeSchema = object({
  status: choice(['active', 'banned']),
  role: choice(['member', 'moderator', 'admin']),
  seenStatus: memberStatus,
  removeContent: flag(),
});

export const postsQuery = pageQuery.shape({withBlocked: flag()});

export const postSchema = object({
  text: required(text(LIMITS.post)),
  imageUrls: listOf(uploadUrl(), LIMITS.postImages),
  clientId: clientId(),
});
