import {object} from 'yup';
import {LIMITS} from '../limits.js';
import {clientId, id, pageFields, required, sequenceNumber, text, timestamp} from './fields.js';

export const messageSchema = object({text: required(text(LIMITS.message))});

export const joinPlanEvent = object({planId: required(id())});

export const sendMessageEvent = joinPlanEvent
  .shape({clientId: required(clientId()), expiresAt: timestamp()})
  .concat(messageSchema);

export const changesQuery = object({
  after: required(sequenceNumber()),
  limit: pageFields.limit,
});
