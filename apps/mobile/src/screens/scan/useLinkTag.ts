import { isLinkQuestion, linkTag } from '@hei/register';
import type { Problem } from '@hei/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { haptic } from '../../platform/haptics';

interface TagLinker {
  /** Asks first where the link would replace or move a tag. */
  link(equipmentId: string, uid: string): Promise<'linked' | 'refused' | 'declined'>;
  /** Why the last link was refused. */
  problems: Problem[];
  clearProblems(): void;
}

export function useLinkTag(): TagLinker {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useCommand({ inline: true });
  const [problems, setProblems] = useState<Problem[]>([]);

  async function link(equipmentId: string, uid: string, agreed: Problem[] = []): ReturnType<TagLinker['link']> {
    setProblems([]);
    const outcome = await run((register) => linkTag(register, equipmentId, uid, agreed));
    if (outcome.ok) {
      haptic('success');
      return 'linked';
    }
    const question = outcome.problems.find(isLinkQuestion);
    haptic(question ? 'warning' : 'error');
    if (!question) {
      setProblems(outcome.problems);
      return 'refused';
    }
    const isAgreed = await confirm({
      title: t(`scan.link.${question.code}.title`),
      message: outcome.problems.map(({ message }) => message).join('\n\n'),
      confirmLabel: t(`scan.link.${question.code}.confirm`),
    });
    return isAgreed ? link(equipmentId, uid, outcome.problems) : 'declined';
  }

  return { link, problems, clearProblems: () => setProblems([]) };
}
