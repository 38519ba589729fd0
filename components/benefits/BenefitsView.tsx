import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {localDay} from '../../diving';
import {currentOffers} from '../../diving/community';
import type {Benefits} from '../../models';
import {useTicketsInfiniteQuery} from '../../store';
import {deviceName, useFormat} from '../format';
import {AppText, Button, LabelledRow, Note, Panel, Section} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {OnlinePage, PagedList, QueryStatus, useBenefits} from '../remote';
import {TicketRow} from './TicketRow';
import {warrantyText} from './warrantyText';

const WarrantiesAndOffers = ({
  registrations,
  offers,
}: Benefits): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const owned = registrations.map(({model}) => model);
  const current = currentOffers(offers, owned, localDay());
  return (
    <>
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
    </>
  );
};

export const BenefitsView = ({
  navigation,
}: ScreenProps<'Benefits'>): ReactElement => {
  const {t} = useFormat();
  const query = useBenefits();
  const tickets = useTicketsInfiniteQuery();
  const data = query.currentData;
  if (!data) {
    return (
      <OnlinePage>
        <QueryStatus query={query} />
      </OnlinePage>
    );
  }
  const {registrations} = data;
  const isOwner = registrations.length > 0;
  return (
    <PagedList
      footer={
        isOwner && (
          <Button
            kind="main"
            label={t('benefits.support')}
            onPress={() => navigation.push('TicketEditor', {registrations})}
          />
        )
      }
      query={tickets}
      header={
        <View style={styles.header}>
          {isOwner ? (
            <WarrantiesAndOffers {...data} />
          ) : (
            <Note tone="info" text={t('benefits.none')} />
          )}
          <AppText kind="section">{t('benefits.tickets')}</AppText>
        </View>
      }
      render={ticket => <TicketRow ticket={ticket} />}
      empty={<AppText colour="muted">{t('benefits.noTickets')}</AppText>}
    />
  );
};

const styles = StyleSheet.create({header: {gap: 16, paddingVertical: 8}});
