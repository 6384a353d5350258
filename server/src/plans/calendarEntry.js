import ical from 'ical-generator';
import {senderOf} from '../mail/transport.js';
import {shareUrlOf} from './records.js';

/**
 * The plan as an invitation for `recipient`, or with the method CANCEL its withdrawal. Calendars
 * know the entry by the plan's id, and keep the copy with the highest version.
 */
export function calendarEntry(settings, plan, {method, recipient, now}) {
  const isLive = method === 'REQUEST';
  const url = shareUrlOf(settings, plan);
  const calendar = ical({method, prodId: {company: 'Local Plans', product: 'Local Plans'}});
  calendar.createEvent({
    id: plan.id,
    sequence: plan.version,
    stamp: new Date(now),
    start: new Date(plan.startsAt),
    end: new Date(plan.endsAt),
    status: isLive ? 'CONFIRMED' : 'CANCELLED',
    summary: plan.title,
    // An invitation must name an organizer, and the real one's address is private.
    organizer: {name: 'Local Plans', email: senderOf(settings).address},
    attendees: [{email: recipient, status: 'ACCEPTED', rsvp: false}],
    ...(isLive && {
      location: {title: plan.placeName, geo: {lat: plan.lat, lon: plan.lng}},
      description: [plan.description, url].filter(Boolean).join('\n\n'),
      url,
    }),
  });
  return {method, content: calendar.toString()};
}
