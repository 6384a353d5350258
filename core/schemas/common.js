import {object} from 'yup';
import {id, pageFields, required, sequenceNumber, text} from './fields.js';

export const idParams = object({id: required(id())});
export const userParams = object({userId: required(id())});
export const idAndUserParams = idParams.concat(userParams);
export const pageQuery = object(pageFields);

/** How far someone has read a chat, or their notices. */
export const readMarkSchema = object({seq: required(sequenceNumber())});

export const renewalEvent = object({token: required(text({min: 1, max: 200}))});
