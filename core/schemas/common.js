import {object} from 'yup';
import {id, pageFields, required} from './fields.js';

export const idParams = object({id: required(id())});
export const userParams = object({userId: required(id())});
export const idAndUserParams = idParams.concat(userParams);
export const pageQuery = object(pageFields);
