import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  failureOf,
  isConnectionFailure,
  refreshCommunity,
  useAppDispatch,
  useConnectionFailure,
} from '../../store';
import {useFormat} from '../format';
import {Button, FailureBanner, Loading, Page} from '../generic';
import {useRefetchOnReturn, type Query} from './queries';

const retryMs = 15_000;

/** What is gone is not shown, and has no button to try again. */
const isGone = ({error}: Query<unknown>): boolean =>
  error === 'postGone' || error === 'spotGone' || error === 'personGone';

/** What has loaded stays in view when a refresh fails. */
export const shownData = <Data,>(query: Query<Data>): Data | undefined =>
  isGone(query) ? undefined : query.currentData;

/** A screen's one "You're offline". While it is shown, the app keeps trying. */
export const ConnectionBanner = (): ReactElement => {
  const {t} = useFormat();
  const failure = useConnectionFailure();
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (failure) {
        const timer = setInterval(() => dispatch(refreshCommunity), retryMs);
        return () => clearInterval(timer);
      }
    }, [dispatch, failure]),
  );
  return (
    <FailureBanner failure={failure}>
      <Button
        kind="danger"
        label={t('common.retry')}
        onPress={() => dispatch(refreshCommunity)}
      />
    </FailureBanner>
  );
};

/** Why a tap failed. A lost connection is left to the screen's `ConnectionBanner`. */
export const ActionFailure = ({error}: {error: unknown}): ReactElement => (
  <FailureBanner
    failure={isConnectionFailure(error) ? null : failureOf(error)}
  />
);

/** That a query is on its way, or why it failed if the `ConnectionBanner` doesn't say. */
export const QueryStatus = ({query}: {query: Query<unknown>}): ReactNode => {
  const {t} = useFormat();
  const disconnected = useConnectionFailure() !== null;
  const loaded = query.currentData !== undefined;
  if (!query.error || (query.isFetching && !isGone(query))) {
    return !loaded && <Loading />;
  }
  if (isConnectionFailure(query.error) && (disconnected || loaded)) {
    return null;
  }
  return (
    <FailureBanner failure={failureOf(query.error)}>
      {!isGone(query) && (
        <Button
          kind="danger"
          label={t('common.retry')}
          onPress={query.refetch}
        />
      )}
    </FailureBanner>
  );
};

type Props<Data> = {query: Query<Data>; children: (data: Data) => ReactNode};

const Loaded = <Data,>({query, children}: Props<Data>): ReactElement => {
  const data = shownData(useRefetchOnReturn(query));
  return (
    <>
      <QueryStatus query={query} />
      {data !== undefined && children(data)}
    </>
  );
};

/** Data from the server, as a part of a page. */
export const Remote = <Data,>(props: Props<Data>): ReactElement => (
  <>
    <ConnectionBanner />
    <Loaded {...props} />
  </>
);

/** A page that needs the server. Its footer says when there is no connection. */
export const OnlinePage = ({
  footer,
  ...page
}: ComponentProps<typeof Page>): ReactElement => (
  <Page
    {...page}
    footer={
      (useConnectionFailure() || footer) && (
        <>
          <ConnectionBanner />
          {footer}
        </>
      )
    }
  />
);

/** A page that shows one query. */
export const RemotePage = <Data,>({
  footer,
  ...props
}: Props<Data> & {footer?: ReactNode}): ReactElement => (
  <OnlinePage footer={shownData(props.query) !== undefined && footer}>
    <Loaded {...props} />
  </OnlinePage>
);
