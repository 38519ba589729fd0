import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Ticket, TicketMessage} from '../../models';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {AppText, Button, Panel, Pill} from '../generic';
import {useAppNavigation} from '../navigation';
import {PhotoStrip} from '../photos';

const statusTones = {
  open: 'caution',
  answered: 'success',
  closed: 'brand',
} as const;

const Message = ({from, text}: Omit<TicketMessage, 'id'>): ReactElement => {
  const {t} = useFormat();
  return (
    <View>
      <AppText kind="label">
        {t(from === 'maker' ? 'benefits.answer' : 'benefits.yourReply')}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
};

export const TicketRow = ({ticket}: {ticket: Ticket}): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const navigation = useAppNavigation();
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
      {ticket.thread.map(message => (
        <Message key={message.id} {...message} />
      ))}
      {ticket.answer ? <Message from="maker" text={ticket.answer} /> : null}
      {ticket.status !== 'closed' && (
        <Button
          label={t('benefits.reply')}
          onPress={() => navigation.push('TicketReply', {ticketId: ticket.id})}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({ticket: {marginBottom: 10}});
