import {object} from 'yup';
import {REPORT_ACTIONS, REPORT_GROUNDS, REPORT_SOURCES, REPORT_TARGETS} from '../choices.js';
import {LIMITS} from '../limits.js';
import {pageQuery} from './common.js';
import {choice, flag, id, required, text} from './fields.js';

export const reportSchema = object({
  targetType: required(choice(REPORT_TARGETS)),
  targetId: required(id()),
  reason: required(choice(REPORT_GROUNDS)),
  note: text(LIMITS.reportNote).nullable(),
  // What a person is reported from.
  sourceType: choice(REPORT_SOURCES),
  sourceId: id(),
});

export const queueQuery = pageQuery.shape({communityId: id()});

export const resolutionSchema = object({
  action: required(choice(REPORT_ACTIONS)),
  removeContent: flag(),
});
