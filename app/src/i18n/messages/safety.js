// `key_targetType` words a message for one kind of target.
export const en = {
  reasons: {spam: 'Spam', harassment: 'Harassment', inappropriate: 'Inappropriate', other: 'Other'},
  report: {
    action: 'Report',
    titles: {
      user: 'Report person',
      post: 'Report post',
      message: 'Report message',
      plan: 'Report plan',
    },
    hint: "Moderators will review it. They won't see who reported it.",
    reason: 'Reason',
    note: 'Note',
    send: 'Submit report',
    done: 'Report sent. Thank you.',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      "You won't see their posts or messages, and they can't write in plans that you organize. They won't be told. You can unblock them from Profile.",
    done: 'You blocked {{name}}.',
  },
  blocked: {
    title: 'Blocked users',
    empty: "You haven't blocked anyone",
    emptyHint: "To block someone, tap their name. They won't be told.",
    lift: 'Unblock',
    liftName: 'Unblock {{name}}',
    lifted: 'You unblocked {{name}}.',
  },
  queue: {
    title: 'Moderation queue',
    central: 'All of Local Plans',
    empty: 'No open reports',
    emptyHint: 'New reports will show here.',
    targets: {user: 'Person', post: 'Post', message: 'Message', plan: 'Plan'},
    gone: 'Already deleted',
    image: 'Reported image',
    note: 'Note: {{note}}',
  },
  dismiss: {action: 'Dismiss', done: 'Report dismissed.'},
  remove: {
    action: 'Remove content',
    title: 'Remove this content?',
    message: 'Everyone will see "Removed by moderator" in its place. This can\'t be undone.',
    message_plan:
      "The plan's text is erased, and it's cancelled unless it has ended. This can't be undone.",
    done: 'Content removed.',
  },
  ban: {
    action: 'Ban',
    title: 'Ban {{name}}?',
    message:
      'They lose access to the community and their places in its plans, and what was reported is removed. You can lift the ban in Members.',
    done: 'You banned {{name}}.',
  },
  suspend: {
    action: 'Suspend account',
    title: "Suspend {{name}}'s account?",
    message:
      "They can't sign in again and leave all their communities and plans, and what was reported is removed. This can't be undone.",
    message_user:
      "They can't sign in again and leave all their communities and plans. This can't be undone.",
    done: "You suspended {{name}}'s account.",
  },
};

export const es = {
  reasons: {spam: 'Spam', harassment: 'Acoso', inappropriate: 'Inapropiado', other: 'Otro'},
  report: {
    action: 'Reportar',
    titles: {
      user: 'Reportar persona',
      post: 'Reportar publicación',
      message: 'Reportar mensaje',
      plan: 'Reportar plan',
    },
    hint: 'Los moderadores lo van a revisar, sin ver quién lo reportó.',
    reason: 'Motivo',
    note: 'Nota',
    send: 'Enviar reporte',
    done: 'Reporte enviado. Gracias.',
  },
  block: {
    action: 'Bloquear',
    title: '¿Bloquear a {{name}}?',
    message:
      'No vas a ver sus publicaciones ni sus mensajes, y no va a poder escribir en los planes que organizás. No le avisamos. Podés deshacerlo desde Perfil.',
    done: 'Bloqueaste a {{name}}.',
  },
  blocked: {
    title: 'Usuarios bloqueados',
    empty: 'No bloqueaste a nadie',
    emptyHint: 'Para bloquear a alguien, tocá su nombre. No le avisamos.',
    lift: 'Desbloquear',
    liftName: 'Desbloquear a {{name}}',
    lifted: 'Desbloqueaste a {{name}}.',
  },
  queue: {
    title: 'Cola de moderación',
    central: 'Todo Local Plans',
    empty: 'No hay reportes pendientes',
    emptyHint: 'Los reportes nuevos van a aparecer acá.',
    targets: {user: 'Persona', post: 'Publicación', message: 'Mensaje', plan: 'Plan'},
    gone: 'Ya se eliminó',
    image: 'Imagen reportada',
    note: 'Nota: {{note}}',
  },
  dismiss: {action: 'Descartar', done: 'Reporte descartado.'},
  remove: {
    action: 'Eliminar contenido',
    title: '¿Eliminar este contenido?',
    message: 'En su lugar todos van a ver "Eliminado por un moderador". No se puede deshacer.',
    message_plan:
      'Se borra el texto del plan, y se cancela si todavía no terminó. No se puede deshacer.',
    done: 'Contenido eliminado.',
  },
  ban: {
    action: 'Expulsar',
    title: '¿Expulsar a {{name}}?',
    message:
      'Pierde el acceso a la comunidad y sus lugares en los planes, y se elimina lo reportado. Podés levantar la expulsión en Miembros.',
    done: 'Expulsaste a {{name}}.',
  },
  suspend: {
    action: 'Suspender cuenta',
    title: '¿Suspender la cuenta de {{name}}?',
    message:
      'No va a poder iniciar sesión, sale de todas sus comunidades y planes, y se elimina lo reportado. No se puede deshacer.',
    message_user:
      'No va a poder iniciar sesión y sale de todas sus comunidades y planes. No se puede deshacer.',
    done: 'Suspendiste la cuenta de {{name}}.',
  },
};
