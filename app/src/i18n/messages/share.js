export const en = {
  title: 'Share this plan',
  link: 'Link',
  copy: 'Copy link',
  copied: 'Link copied',
  notCopied: "The link couldn't be copied. Select it and copy it yourself.",
  send: 'Send with an app',
};

export const es = {
  title: 'Compartí este plan',
  link: 'Enlace',
  copy: 'Copiar el enlace',
  copied: 'Enlace copiado',
  notCopied: 'No se pudo copiar el enlace. Seleccionalo y copialo a mano.',
  send: 'Enviar con una app',
};
