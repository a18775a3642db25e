import { acceptLots, LOT_SPLITS, suggestLots, type SuggestedLot, type SuggestionChoices } from '@hei/register';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ChoiceField,
  Columns,
  DataTable,
  EmptyState,
  MultiChoiceField,
  ProgressBar,
  Screen,
} from '../../components';
import { useCommand } from '../../hooks/useCommand';
import { useIsWide } from '../../hooks/useIsWide';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { showToast } from '../../platform/toast';
import { LeftOut } from './suggest/LeftOut';
import { SuggestionDialog } from './suggest/SuggestionDialog';
import { Savings, SUGGESTION_COLUMNS, SuggestionCard } from './suggest/SuggestionRows';

const PERCENTS = [20, 30, 50];

export function SuggestLotsScreen({ navigation }: RouteProps<'SuggestLots'>): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const command = useCommand();
  // Split by type at first, since a sound luminaire says little about a motor.
  const [choices, setChoices] = useState<SuggestionChoices>({ splitBy: ['type'], samplePercent: 20 });
  const [opened, setOpened] = useState<SuggestedLot>();
  const [percentDone, setPercentDone] = useState(0);
  const { data, error, refetch } = useRegisterQuery(suggestLots, choices);
  const lots = data?.lots ?? [];

  async function accept(accepted: SuggestedLot[]): Promise<void> {
    setOpened(undefined);
    const inputs = accepted.map(({ lot }) => lot);
    const outcome = await command.run((register, options) =>
      acceptLots(register, inputs, options, (done) => setPercentDone(Math.round(done * 100))),
    );
    setPercentDone(0);
    if (!outcome.ok) return;
    showToast(t('lots.suggest.accepted', { count: accepted.length }));
    if (accepted.length === lots.length && navigation.isFocused()) navigation.goBack();
  }

  const footer = lots.length > 0 && (
    <>
      {command.pending && <ProgressBar label={t('lots.suggest.working')} done={percentDone} total={100} />}
      <Button
        label={t('lots.suggest.acceptAll', { count: lots.length })}
        busy={command.pending}
        needs="manage-lots"
        testID="accept-all-lots"
        style={isWide && styles.accept}
        onPress={() => accept(lots)}
      />
    </>
  );
  const header = (
    <>
      <Card>
        <Columns minWidth={280} gap="xl">
          <MultiChoiceField
            label={t('lots.suggest.splitBy')}
            options={LOT_SPLITS.map((value) => ({ value, label: t(`lots.suggest.split.${value}`) }))}
            value={[...choices.splitBy]}
            testID="split-by"
            onChange={(splitBy) => setChoices({ ...choices, splitBy })}
          />
          <ChoiceField
            label={t('lots.columns.sample')}
            options={PERCENTS.map((percent) => ({ value: percent, label: t('lots.percent', { percent }) }))}
            value={choices.samplePercent}
            testID="sample-percent"
            onChange={(samplePercent) => setChoices({ ...choices, samplePercent })}
          />
        </Columns>
      </Card>
      {lots.length > 0 && <Savings lots={lots} />}
      {data && <LeftOut groups={data.leftOut} />}
    </>
  );
  return (
    <Screen
      title={t('lots.suggest.title')}
      subtitle={t('lots.suggest.alike')}
      scroll={false}
      footer={footer}
      testID="lot-suggestions"
    >
      <DataTable
        query={{ data: data?.lots, error, refetch }}
        columns={SUGGESTION_COLUMNS}
        Card={SuggestionCard}
        keyOf={({ key }) => key}
        testIdOf={() => 'suggested-lot'}
        onOpen={setOpened}
        header={header}
        empty={<EmptyState icon="layers-outline" title={t('lots.suggest.none')} message={t('lots.suggest.noneWhy')} />}
      />
      {opened && (
        <SuggestionDialog suggestion={opened} onAccept={() => accept([opened])} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ accept: { alignSelf: 'flex-end', minWidth: 200 } });
