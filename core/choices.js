export const CATEGORIES = ['sports', 'music', 'travel', 'food', 'gaming', 'networking', 'other'];
export const LANGUAGES = ['es', 'en'];
export const VISIBILITIES = ['public', 'approval'];
export const TIME_BANDS = ['morning', 'afternoon', 'night'];
export const REPORT_TARGETS = ['user', 'post', 'message', 'plan'];
export const REPORT_SOURCES = ['post', 'message', 'plan', 'community'];
export const REPORT_GROUNDS = ['spam', 'harassment', 'inappropriate', 'other'];
export const REPORT_ACTIONS = ['dismiss', 'remove', 'ban'];
