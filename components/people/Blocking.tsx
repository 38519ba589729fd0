import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Author} from '../../models';
import {useBlockedPeopleInfiniteQuery, useBlockMutation} from '../../store';
import {layout} from '../../stylesheets';
import {accountIcons} from '../community/Links';
import {useReport} from '../community/useReport';
import {useFormat} from '../format';
import {AppText, Button, EmptyState, Icon} from '../generic';
import {useAppNavigation} from '../navigation';
import {ActionFailure, ConfirmRequest, PagedList} from '../remote';

type Props = {person: Author};

/** Reporting and blocking, on another person's page. */
export const PersonActions = ({person}: Props): ReactElement => {
  const {t} = useFormat();
  const navigation = useAppNavigation();
  const report = useReport({kind: 'person', id: person.id});
  const [block] = useBlockMutation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <View style={layout.wrap}>
        <Button
          icon="flag"
          label={t('community.report.action')}
          spoken={t('community.report.person')}
          style={layout.share}
          onPress={report.open}
        />
        <Button
          kind="danger"
          label={t('people.block.action')}
          style={layout.share}
          onPress={() => setAsking(true)}
        />
      </View>
      {report.view}
      {asking && (
        <ConfirmRequest
          title={t('people.block.title', {name: person.displayName})}
          text={t('people.block.text')}
          confirmLabel={t('people.block.action')}
          send={() => block({id: person.id, blocked: true})}
          onDone={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

const BlockedRow = ({person}: Props): ReactElement => {
  const {t} = useFormat();
  const [block, {isLoading, error}] = useBlockMutation();
  const label = t('people.block.undo');
  return (
    <View style={styles.blocked}>
      <View style={layout.row}>
        <Icon name={accountIcons[person.accountType]} />
        <AppText kind="strong" style={layout.fill}>
          {person.displayName}
        </AppText>
        <Button
          label={label}
          spoken={`${label}: ${person.displayName}`}
          busy={isLoading}
          onPress={() => block({id: person.id, blocked: false})}
        />
      </View>
      <ActionFailure error={error} />
    </View>
  );
};

export const BlockedPeopleView = (): ReactElement => {
  const {t} = useFormat();
  return (
    <PagedList
      query={useBlockedPeopleInfiniteQuery()}
      render={(person: Author) => (
        <BlockedRow key={person.id} person={person} />
      )}
      empty={<EmptyState icon="person" text={t('people.block.none')} />}
    />
  );
};

const styles = StyleSheet.create({blocked: {gap: 4, paddingVertical: 6}});
