import { isLinkQuestion, linkTag, undoLink, type TagLink } from '@hei/register';
import type { Problem } from '@hei/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { haptic } from '../../platform/haptics';
import { showToast } from '../../platform/toast';

interface TagLinker {
  /** Asks first where the link would replace or move a tag. */
  link(equipmentId: string, uid: string): Promise<TagLink | 'refused' | 'declined'>;
  /** Says that the tag was linked, with an Undo button. */
  announce(link: TagLink, tagNo: string): void;
  /** Why the last link was refused. */
  problems: Problem[];
  clearProblems(): void;
}

export function useLinkTag(): TagLinker {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run } = useCommand({ inline: true });
  const undoing = useCommand();
  const [problems, setProblems] = useState<Problem[]>([]);

  async function link(equipmentId: string, uid: string, agreed: Problem[] = []): ReturnType<TagLinker['link']> {
    setProblems([]);
    const outcome = await run((register) => linkTag(register, equipmentId, uid, agreed));
    if (outcome.ok) {
      haptic('success');
      return outcome.value;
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

  function announce(made: TagLink, tagNo: string): void {
    async function undo(): Promise<void> {
      if ((await undoing.run((register) => undoLink(register, made))).ok) showToast(t('scan.link.undone'));
    }
    showToast(t('scan.link.done', { tagNo }), { label: t('scan.round.undo'), onPress: undo });
  }

  return { link, announce, problems, clearProblems: () => setProblems([]) };
}
