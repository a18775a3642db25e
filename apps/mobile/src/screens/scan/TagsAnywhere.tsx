import { identifyTag } from '@hei/register';
import { messageOf, readUid } from '@hei/shared';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { useCovered } from '../../hooks/useCovered';
import { isModalOpen } from '../../hooks/useModalCount';
import { useStopBeforeWipe } from '../../hooks/useMode';
import { useRegister } from '../../hooks/useRegister';
import { haptic } from '../../platform/haptics';
import { nfc } from '../../platform/nfc';
import type { NfcOutcome } from '../../platform/nfc.types';
import { onTypedLine } from '../../platform/stray-keys';
import type { TypedLine } from '../../platform/stray-keys.types';
import { showToast } from '../../platform/toast';
import { cameFromReader } from './keystrokes';
import { handOverToScan, openHolder } from './open-holder';
import { isBadRead, type TagRead } from './scan-machine';
import { focusedScanMachine, useIsInBackground } from './useTagReader';

/** The shortest id that a reader sends, for any kind of tag. */
const SHORTEST_READ = 8;

/** On a screen with no reader of its own, a read opens its item or says why not. */
export function TagsAnywhere(): null {
  const { t } = useTranslation();
  const register = useRegister();
  const confirm = useConfirm();
  const isCovered = useCovered();
  const isInBackground = useIsInBackground();

  function refuse(message: string, title: string = t('scan.anywhere.notOpened')): void {
    haptic('error');
    // A second question would take the place of one that is being answered.
    if (isModalOpen()) showToast(message);
    else void confirm({ title, message });
  }

  async function open(read: TagRead): Promise<void> {
    if (isModalOpen()) return refuse(t('scan.anywhere.dialogOpen'));
    try {
      const [tag, otherOrder] = await identifyTag(register, read.readings);
      if (!tag || otherOrder || !(await openHolder(register, { ...tag, isScan: read.isScan }))) handOverToScan(read);
    } catch (error) {
      refuse(messageOf(error));
    }
  }

  const onTag = useEffectEvent((outcome: NfcOutcome) => {
    const machine = focusedScanMachine();
    if (isCovered) showToast(t('scan.anywhere.locked'));
    else if (machine) machine.finish(outcome);
    else if ('uid' in outcome) void open({ readings: [outcome.uid], isScan: true });
    else if (isBadRead(outcome.problem))
      refuse(t(`scan.reader.${outcome.problem}.message`), t(`scan.reader.${outcome.problem}.title`));
  });

  const onLine = useEffectEvent(({ text, keyTimes, isInField }: TypedLine) => {
    const isScan = text.length >= SHORTEST_READ && cameFromReader(text, keyTimes);
    const readings = readUid('typed', text);
    const isRead = isInField ? isScan && readings.length > 0 : isScan || readings.length > 0;
    if (!isRead || (focusedScanMachine() && !isModalOpen() && !isCovered)) return false;
    if (isCovered) showToast(t('scan.anywhere.locked'));
    else if (readings.length > 0) void open({ readings, isScan });
    else refuse(t('scan.entry.invalidRead', { text }));
    return true;
  });

  useEffect(() => onTypedLine(onLine), []);
  useEffect(() => (isInBackground ? undefined : nfc?.hold?.(onTag)), [isInBackground]);
  useStopBeforeWipe(() => nfc?.release());
  return null;
}
