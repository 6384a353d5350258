export const en = {
  channel: 'Plans and communities',
  promoted: "A place opened up. You're going!",
  cancelled: 'This plan was cancelled.',
  removed: 'You were removed from this plan.',
  changed: 'New {{changes}}.',
  approved: 'Your request was approved. Welcome!',
  declined: 'Your request to join was declined.',
  changes: {time: 'time', place: 'place', price: 'price'},
  and: '{{first}} and {{last}}',
};

export const es = {
  channel: 'Planes y comunidades',
  promoted: 'Se liberó un lugar. ¡Vas!',
  cancelled: 'Este plan fue cancelado.',
  removed: 'Te quitaron de este plan.',
  changed: 'Cambió de {{changes}}.',
  approved: 'Aprobaron tu solicitud. ¡Ya sos parte!',
  declined: 'Rechazaron tu solicitud para unirte.',
  changes: {time: 'horario', place: 'lugar', price: 'precio'},
  and: '{{first}} y {{last}}',
};
