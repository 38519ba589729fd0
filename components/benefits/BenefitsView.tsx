import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {localDay} from '../../diving';
import {currentOffers} from '../../diving/community';
import type {Benefits, Ticket} from '../../models';
import {useBenefitsQuery, useTicketsInfiniteQuery} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {
  AppText,
  Button,
  EmptyState,
  LabelledRow,
  Page,
  Panel,
  Pill,
  Section,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {PhotoStrip} from '../photos';
import {PagedList, QueryStatus} from '../remote';
import {warrantyText} from './warrantyText';

const WarrantiesAndOffers = ({
  registrations,
  offers,
}: Benefits): ReactElement => {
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
          <AppText colour="muted">{t('benefits.noOffers')}</AppText>
        )}
        {current.map(({id, title, body, validUntil}) => (
          <Panel key={id}>
            <AppText kind="strong">{title}</AppText>
            <AppText selectable>{body}</AppText>
            <AppText kind="small">
              {t('benefits.validUntil', {date: format.date(validUntil)})}
            </AppText>
          </Panel>
        ))}
      </Section>
      <AppText kind="section">{t('benefits.tickets')}</AppText>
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
        <AppText kind="strong">{ticket.subject}</AppText>
        <AppText kind="small">{deviceName(t, ticket)}</AppText>
        <AppText kind="small">{format.dateTime(ticket.createdAt)}</AppText>
      </View>
      <AppText selectable>{ticket.message}</AppText>
      {ticket.photoKeys.length > 0 && (
        <PhotoStrip key={ticket.id} keys={ticket.photoKeys} />
      )}
      {ticket.answer ? (
        <View>
          <AppText kind="label">{t('benefits.answer')}</AppText>
          <AppText selectable>{ticket.answer}</AppText>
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
        header={<WarrantiesAndOffers {...data} />}
        render={ticket => <TicketRow ticket={ticket} />}
        empty={<AppText colour="muted">{t('benefits.noTickets')}</AppText>}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  cover: {gap: 16, paddingVertical: 8},
  ticket: {marginBottom: 10},
});
