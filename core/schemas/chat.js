import {object} from 'yup';
import {LIMITS} from '../limits.js';
import {clientId, id, pageFields, required, text, wholeNumber} from './fields.js';

export const messageSchema = object({text: required(text(LIMITS.message))});

export const joinPlanEvent = object({planId: required(id())});

export const sendMessageEvent = joinPlanEvent
  .shape({clientId: required(clientId())})
  .concat(messageSchema);

export const changesQuery = object({
  after: required(wholeNumber({min: 0, max: Number.MAX_SAFE_INTEGER})),
  limit: pageFields.limit,
});
