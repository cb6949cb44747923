import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notificationsApi';
import { getPagingState, listPageItems } from '../../api/paging';
import { selectInboxStatus } from '../../store/notificationsSlice';

/** The inbox's rows. Loading marks them as read; they look new until the screen closes. */
export const useInbox = () => {
  const query = useGetNotificationsInfiniteQuery();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const status = useSelector(selectInboxStatus);
  const [readSequenceAtOpen] = useState(
    status ? status.lastSequence - status.unreadCount : 0,
  );
  const pages = query.data?.pages;

  const newest = pages?.[0].items[0];
  const unreadSequence = newest && !newest.isRead ? newest.sequence : null;
  useEffect(() => {
    if (unreadSequence) {
      markNotificationsRead(unreadSequence);
    }
  }, [markNotificationsRead, unreadSequence]);

  const rows = useMemo(
    () =>
      listPageItems(pages)?.map((notification, index, items) => ({
        notification,
        isNew: notification.sequence > readSequenceAtOpen,
        isFirstOfDay:
          index === 0 ||
          !isSameDay(items[index - 1].createdAt, notification.createdAt),
      })),
    [pages, readSequenceAtOpen],
  );

  return {
    ...getPagingState(query),
    isLoadingMore: query.isFetchingNextPage,
    rows,
  };
};
