import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  selectQueue,
  syncNow,
  useAppSelector,
  useCommand,
  type QueuedItem,
} from '../../store';
import {useFormat} from '../format';
import {AppText, Banner, Button, LabelledRow, Note, Section} from '../generic';

const mostListed = 20;

const ParkedItem = ({item}: {item: QueuedItem}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {kind, id, parked = 'unexpected'} = item;
  const records = useAppSelector(state => state.records.byKind);
  const {[id]: dive} = records.dive;
  const {[id]: gear} = records.gear;
  const name =
    (dive && `${format.dateTime(dive.startAt)} ${dive.siteName}`) ??
    (gear && `${gear.brand} ${gear.model}`) ??
    records.profile[id]?.name ??
    records.device[id]?.serial;
  return (
    <View>
      <AppText kind="strong">
        {name === undefined || kind === 'account'
          ? t('sync.item.deleted')
          : t(`sync.item.${kind}`, {name})}
      </AppText>
      <AppText>{t(`failure.${parked}`)}</AppText>
    </View>
  );
};

export const SyncStatus = (): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const {running, failure, syncedAt, setAside} = useAppSelector(
    state => state.sync,
  );
  const queue = useAppSelector(selectQueue);
  const hasDamage = useAppSelector(
    state => state.records.unreadable.length > 0,
  );
  const {run, busy} = useCommand(syncNow);
  const parked = queue.filter(item => item.parked);
  const waiting = queue.length - parked.length;
  return (
    <Section title={t('sync.title')}>
      {failure && <Note tone="caution" text={t(`failure.${failure}`)} />}
      {waiting > 0 && (
        <Note tone="info" text={t('sync.waiting', {count: waiting})} />
      )}
      {queue.length === 0 &&
        (syncedAt && !failure && !hasDamage ? (
          <Note tone="success" text={t('sync.upToDate')} />
        ) : (
          <Note tone="info" text={t('sync.noneWaiting')} />
        ))}
      {setAside.length > 0 && (
        <Note
          tone="caution"
          text={t('sync.setAside', {count: setAside.length})}
        />
      )}
      {parked.length > 0 && (
        <Banner tone="caution" text={t('sync.parked', {count: parked.length})}>
          {parked.slice(0, mostListed).map(item => (
            <ParkedItem key={item.key} item={item} />
          ))}
        </Banner>
      )}
      {syncedAt && (
        <LabelledRow
          label={t('sync.lastSync')}
          value={format.dateTime(syncedAt)}
        />
      )}
      <Button
        icon="sync"
        label={t(parked.length > 0 ? 'common.retry' : 'sync.now')}
        busy={busy || running}
        onPress={() => run()}
      />
    </Section>
  );
};
