import {useEveryPage} from '../hooks/useFresh';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useCalendarAhead} from '../screens/calendar/useCalendar';
import {useWholeMap} from '../screens/map/useMapPlans';
import {useNoticeDelivery} from '../screens/notices/useNoticeDelivery';
import {useMyCommunitiesInfiniteQuery} from '../store/communitiesApi';

/**
 * Draws nothing. Whichever screen a member is on, it follows the socket, raises their notices, and
 * keeps current what can be read offline.
 */
export function BackgroundSync() {
  useLiveUpdates();
  useNoticeDelivery();
  useWholeMap();
  useCalendarAhead();
  useEveryPage(useMyCommunitiesInfiniteQuery());
  return null;
}
