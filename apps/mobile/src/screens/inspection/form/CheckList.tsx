import type { InspectionFormData } from '@hei/register';
import { leftoverChecks, type FormChecks, type FormProgress } from '@hei/shared';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Row, Text } from '../../../components';
import type { PhotoSource } from '../../../features/photos/photo-source.types';
import { CheckCard } from './CheckCard';
import { OpenFault } from './CheckFields';
import type { InspectionDraft } from './useInspectionDraft';
import type { JumpToCheck } from './useJumpToCheck';

/** Enough to fill a screen. The rest follow in the background, so that the form opens at once. */
const CHECKS_DRAWN_FIRST = 4;

interface Props {
  data: InspectionFormData;
  checks: FormChecks;
  progress: FormProgress;
  draft: InspectionDraft;
  jump: Pick<JumpToCheck, 'sought' | 'onMount'>;
  capture: PhotoSource['capture'];
}

export function CheckList({ data, checks, progress, draft, jump, capture }: Props): ReactElement {
  const { t } = useTranslation();
  const { id: formId, answers, repairs } = draft.values;
  const sections = { oneByOne: progress.oneByOne, rest: progress.rest, leftover: leftoverChecks(checks, answers) };
  const rows = (['oneByOne', 'rest', 'leftover'] as const).flatMap((section) =>
    sections[section].map((check, index) => ({ check, section, isFirst: index === 0 })),
  );
  const drawn = useDeferredValue(rows.length, CHECKS_DRAWN_FIRST);
  return (
    <>
      {rows.slice(0, drawn).map(({ check, section, isFirst }, index) => {
        const faults = data.detail.openFaults.filter(({ checkId }) => checkId === check.id && section !== 'leftover');
        return (
          <Fragment key={`${formId} ${check.id}`}>
            {isFirst && (
              <Row testID={`checks-${section}`}>
                <Heading>{t(`inspection.form.sections.${section}.title`)}</Heading>
                <Text variant="caption" tone="secondary">
                  {t(`inspection.form.sections.${section}.hint`)}
                </Text>
              </Row>
            )}
            <CheckCard
              check={check}
              number={section === 'leftover' ? undefined : index + 1}
              given={answers[check.id]}
              previous={data.readings[check.id]}
              isUnsuitable={checks.isUnsuitable}
              isSought={jump.sought === `answers.${check.id}`}
              setAnswer={draft.setAnswer}
              capture={capture}
              onMount={jump.onMount}
            >
              {faults.length > 0 &&
                faults.map((fault) => (
                  <OpenFault
                    key={fault.id}
                    fault={fault}
                    answer={answers[check.id]?.answer}
                    repair={repairs?.[fault.id]}
                    onChange={(repair) => draft.change({ repairs: { ...repairs, [fault.id]: repair } })}
                  />
                ))}
            </CheckCard>
          </Fragment>
        );
      })}
    </>
  );
}
