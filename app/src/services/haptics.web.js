const MILLISECONDS = {success: 30, warning: [20, 60, 20], light: 10};

export const buzz = kind => navigator.vibrate?.(MILLISECONDS[kind]);
