export const en = {
  crash: {
    title: 'Something went wrong',
    hint: 'Your account and plans are safe.',
    restart: 'Restart the app',
    later: 'Not now',
  },
  update: {
    title: 'Update Local Plans',
    hint: 'Version {{version}} no longer works. Get the latest from your app store to continue.',
    action: 'Open the store',
    noStore: "The store couldn't be opened. Update the app from where you installed it.",
  },
};

export const es = {
  crash: {
    title: 'Algo salió mal',
    hint: 'Tu cuenta y tus planes están a salvo.',
    restart: 'Reiniciar la app',
    later: 'Ahora no',
  },
  update: {
    title: 'Actualizá Local Plans',
    hint: 'La versión {{version}} ya no funciona. Para seguir, bajá la última de tu tienda de apps.',
    action: 'Abrir la tienda',
    noStore: 'No se pudo abrir la tienda. Actualizá la app desde donde la instalaste.',
  },
};
