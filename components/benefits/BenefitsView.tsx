import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {currentOffers, localDay} from '../../diving/community';
import type {Benefits, Ticket} from '../../models';
import {useBenefitsQuery, useTicketsInfiniteQuery} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../common/useFormat';
import {PagedList} from '../community/Paging';
import {QueryStatus} from '../community/Remote';
import {
  Button,
  EmptyState,
  LabelledRow,
  Page,
  Panel,
  Pill,
  Section,
  Words,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PhotoStrip} from '../photos';
import {deviceName} from '../devices/deviceName';
import {warrantyText} from './warrantyText';

const Cover = ({registrations, offers}: Benefits): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const owned = registrations.map(({model}) => model);
  const current = currentOffers(offers, owned, localDay());
  return (
    <View style={styles.cover}>
      <Section title={t('benefits.warranty')}>
        <View>
          {registrations.map(registration => (
            <LabelledRow
              key={registration.deviceId}
              label={deviceName(t, registration)}
              value={warrantyText(t, format, registration)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('benefits.offers')}>
        {current.length === 0 && (
          <Words colour="muted">{t('benefits.noOffers')}</Words>
        )}
        {current.map(({id, title, body, validUntil}) => (
          <Panel key={id}>
            <Words kind="strong">{title}</Words>
            <Words selectable>{body}</Words>
            <Words kind="small">
              {t('benefits.validUntil', {date: format.date(validUntil)})}
            </Words>
          </Panel>
        ))}
      </Section>
      <Words kind="section">{t('benefits.tickets')}</Words>
    </View>
  );
};

const statusTones = {
  open: 'caution',
  answered: 'success',
  closed: 'brand',
} as const;

const TicketRow = ({ticket}: {ticket: Ticket}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Panel role="article" style={styles.ticket}>
      <View style={layout.wrap}>
        <Pill
          tone={statusTones[ticket.status]}
          text={t(`benefits.status.${ticket.status}`)}
        />
        {ticket.priority && <Pill text={t('benefits.priority')} />}
      </View>
      <View>
        <Words kind="strong">{ticket.subject}</Words>
        <Words kind="small">{deviceName(t, ticket)}</Words>
        <Words kind="small">{format.dateTime(ticket.createdAt)}</Words>
      </View>
      <Words selectable>{ticket.message}</Words>
      {ticket.photoKeys.length > 0 && (
        <PhotoStrip key={ticket.id} keys={ticket.photoKeys} />
      )}
      {ticket.answer ? (
        <View>
          <Words kind="label">{t('benefits.answer')}</Words>
          <Words selectable>{ticket.answer}</Words>
        </View>
      ) : null}
    </Panel>
  );
};

export const BenefitsView = ({
  navigation,
}: ScreenProps<'Benefits'>): ReactElement => {
  const {t} = useTranslation();
  const query = useBenefitsQuery();
  const tickets = useTicketsInfiniteQuery();
  const {data} = query;
  if (!data?.registrations.length) {
    return (
      <Page>
        <QueryStatus query={query} />
        {data && <EmptyState icon="gift" text={t('benefits.none')} />}
      </Page>
    );
  }
  return (
    <Page
      list
      footer={
        <Button
          kind="main"
          label={t('benefits.support')}
          onPress={() =>
            navigation.push('TicketEditor', {registrations: data.registrations})
          }
        />
      }>
      <PagedList
        query={tickets}
        header={<Cover {...data} />}
        render={ticket => <TicketRow ticket={ticket} />}
        empty={<Words colour="muted">{t('benefits.noTickets')}</Words>}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  cover: {gap: 16, paddingVertical: 8},
  ticket: {marginBottom: 10},
});
