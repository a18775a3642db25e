import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeAccess, fetchPeople, messageOf, searchKey, type ListedPerson } from '@hei/shared';
import { Button, EmptyState, QueryView, Screen, SearchField, Text } from '../../components';
import { useConfirm } from '../../hooks/useConfirm';
import { useMode } from '../../hooks/useMode';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { showToast } from '../../platform/toast';
import { PeopleList } from './PeopleList';

const PEOPLE_KEY = ['people'];

function People(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queries = useQueryClient();
  const { userId } = useMode();
  const { client } = useSync();
  const [search, setSearch] = useState('');
  const query = useQuery({ queryKey: PEOPLE_KEY, queryFn: () => fetchPeople(client) });

  async function toggleAccess({ accountId, name, revoked }: ListedPerson): Promise<void> {
    const change = revoked ? 'restore' : 'revoke';
    const agreed = await confirm({
      title: t(`people.${change}.title`, { name }),
      message: t(`people.${change}.message`),
      confirmLabel: t(`people.${change}.action`),
      destructive: !revoked,
    });
    if (!agreed) return;
    try {
      queries.setQueryData(PEOPLE_KEY, await changeAccess(client, { accountId, change }));
      showToast(t(`people.${change}.done`, { name }));
    } catch (error) {
      void confirm({ title: t('people.failed'), message: messageOf(error) });
    }
  }

  const matches = ({ name, role }: ListedPerson): boolean => searchKey(name + (role ?? '')).includes(searchKey(search));
  const refresh = (
    <Button
      variant="pill"
      icon="refresh"
      label={t('people.refresh')}
      busy={query.isFetching}
      testID="refresh-people"
      onPress={() => void query.refetch()}
    />
  );
  return (
    <Screen title={t('people.title')} width="table" actions={refresh} testID="people">
      <Text tone="secondary">{t('people.about')}</Text>
      <SearchField label={t('people.search')} value={search} onChange={setSearch} testID="people-search" />
      <QueryView query={query}>
        {(people) =>
          people.some(matches) ? (
            <PeopleList
              people={people.filter(matches)}
              ownId={userId}
              onToggle={(person) => void toggleAccess(person)}
            />
          ) : (
            <EmptyState icon="people-outline" title={t('people.noMatch.title')} message={t('people.noMatch.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  if (useIsSynchronised()) return <People />;
  return (
    <Screen title={t('people.title')}>
      <EmptyState icon="people-outline" title={t('people.otherMode')} message={t('sync.otherMode.message')} />
    </Screen>
  );
}
