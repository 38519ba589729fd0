import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {failureOf} from '../../store';
import {Button, FailureBanner, Loading} from '../generic';
import {useFresh, type Query} from './useFresh';

/** What is gone is not shown, and has no button to try again. */
export const isGone = ({error}: Query<unknown>): boolean =>
  error === 'postGone' || error === 'spotGone' || error === 'personGone';

/** Why a query failed, with a way to try again; or that it is on its way. */
export const QueryStatus = ({
  query,
}: {
  query: Query<unknown>;
}): ReactElement | null => {
  const {t} = useTranslation();
  if (query.error) {
    return (
      <FailureBanner failure={failureOf(query.error)}>
        {!isGone(query) && (
          <Button
            kind="danger"
            label={t('common.retry')}
            busy={query.isFetching}
            onPress={query.refetch}
          />
        )}
      </FailureBanner>
    );
  }
  return query.currentData === undefined ? <Loading /> : null;
};

type Props<Data> = {query: Query<Data>; children: (data: Data) => ReactNode};

/** Data from the server. What has loaded stays in view when a refresh fails. */
export const Remote = <Data,>({query, children}: Props<Data>): ReactElement => {
  useFresh(query);
  return (
    <>
      <QueryStatus query={query} />
      {query.currentData !== undefined &&
        !isGone(query) &&
        children(query.currentData)}
    </>
  );
};
