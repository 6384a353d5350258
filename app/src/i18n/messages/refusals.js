import {REFUSALS} from '@local-plans/core/refusals';

export const en = {
  ...Object.fromEntries(Object.entries(REFUSALS).map(([code, [, message]]) => [code, message])),
  offline: "You're offline",
  share_unavailable: "Sharing couldn't be opened.",
  photos_unavailable: "Your photos couldn't be opened. Check the app's permissions.",
  link_unavailable: "The link couldn't be opened.",
};

export const es = {
  offline: 'Estás sin conexión',
  share_unavailable: 'No se pudo abrir el menú para compartir.',
  photos_unavailable: 'No se pudieron abrir tus fotos. Revisá los permisos de la app.',

  invalid_input: 'Revisá los campos marcados.',
  malformed_request: 'No se pudo leer la solicitud.',
  unauthenticated: 'Iniciá sesión de nuevo para seguir.',
  forbidden: 'No podés hacer eso.',
  profile_required: 'Primero completá tu perfil.',
  not_found: 'Eso ya no existe.',
  too_large: 'Es demasiado grande para enviar.',
  rate_limited: 'Demasiados intentos.',
  internal: 'Algo falló de nuestro lado. Probá de nuevo.',
  unavailable: 'El servidor está ocupado o reiniciándose. Probá en un rato.',

  wrong_credentials: 'Correo o contraseña incorrectos.',
  wrong_password: 'Esa no es tu contraseña actual.',
  wrong_code: 'Ese código no es correcto.',
  code_expired: 'Ese código ya no sirve. Pedí uno nuevo.',
  account_suspended: 'Esta cuenta fue suspendida.',
  wrong_origin: 'Para iniciar sesión, abrí Local Plans en la dirección del servidor.',
  resend_too_soon: 'Esperá un momento antes de pedir el código de nuevo.',
  too_many_codes: 'Se enviaron demasiados códigos a este correo.',
  too_many_wrong_codes: 'Demasiados códigos incorrectos para este correo.',
  too_many_passwords: 'Demasiados intentos fallidos. Esperá, o entrá con un código.',

  image_too_large: 'Esa imagen es demasiado grande. Elegí una más chica, de hasta 10 MB.',
  not_an_image: 'Elegí una imagen JPEG, PNG o WebP.',
  upload_quota: 'Hoy ya subiste muchas imágenes.',

  members_only: 'Solo los miembros de la comunidad pueden hacer eso.',
  admins_only: 'Solo los administradores de la comunidad pueden hacer eso.',
  owner_only: 'Solo quien está a cargo de la comunidad puede hacer eso.',
  banned: 'Te expulsaron de esta comunidad.',
  community_not_found: 'Comunidad no encontrada',
  name_taken: 'Ya existe una comunidad con este nombre.',
  member_changed: 'Otro admin ya decidió sobre esta persona.',
  hand_over_first: 'Antes de salir, dejá la comunidad a cargo de otra persona.',

  link_without_point:
    'Ese enlace está acortado o no trae la ubicación. Abrilo, mantené presionado el lugar en el mapa y pegá las coordenadas que aparecen.',
  organizer_only: 'Solo quien organiza puede hacer eso.',
  removed_from_plan: 'Quien organiza te quitó de este plan.',
  plan_not_found: 'Plan no encontrado',
  plan_ended: 'Este plan ya terminó.',
  plan_cancelled: 'Este plan fue cancelado.',
  organizer_must_stay: 'Quien organiza no puede salir del plan. Podés cancelarlo.',

  cannot_message: 'No se pudo enviar este mensaje.',
  chat_archived: 'Este chat está archivado.',
  already_reported: 'Ya reportaste esto.',
  report_closed: 'Este reporte ya fue atendido.',
  link_unavailable: 'No se pudo abrir el enlace.',
  email_taken: 'Ese correo ya tiene una cuenta.',
  plan_changed: 'Este plan acaba de cambiar. Miralo de nuevo.',
  message_expired: 'Este mensaje tardó demasiado en llegar.',
};
