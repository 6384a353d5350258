// One file an area, each with `en` and `es`. A counted message is `key_one` and a plain `key`, which
// stands for every other number, Spanish's "many" included.
export * as auth from './auth';
export * as chat from './chat';
export * as calendar from './calendar';
export * as common from './common';
export * as communities from './communities';
export * as fields from './fields';
export * as notices from './notices';
export * as planForm from './planForm';
export * as plans from './plans';
export * as map from './map';
export * as profile from './profile';
export * as posts from './posts';
export * as refusals from './refusals';
export * as safety from './safety';
export * as service from './service';
export * as share from './share';
