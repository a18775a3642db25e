import { identifyTag, type KnownTag } from '@hei/register';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState, useSyncExternalStore, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type ScrollView } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useCovered } from '../../hooks/useCovered';
import { useRegister } from '../../hooks/useRegister';
import { nfc } from '../../platform/nfc';
import { isBadRead, ScanMachine, type ReaderPhase, type TagRead } from './scan-machine';

export interface FoundTag extends KnownTag {
  isScan: boolean;
}

interface Options {
  prompt: string;
  /** Nothing else is read until it settles. */
  onTag(tag: FoundTag): void | Promise<void>;
  isContinuous?: boolean;
}

export interface TagReader {
  machine: ScanMachine;
  phase: ReaderPhase;
  /** The two tags that the last input could be, until the person says which. Otherwise empty. */
  candidates: FoundTag[];
  /** The latest read was no good, so what came of the one before must not show. */
  isMisread: boolean;
  onMisread(): void;
  /** Changes each time the screen is ready for the next tag. */
  turn: number;
  /** Drops what is left of the last read. */
  nextTurn(): void;
  /** For the screen, which goes back to its top to show what came of each tag. */
  scrollRef: Ref<ScrollView>;
}

export function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  useEffect(() => {
    // Not `inactive`: the iOS scan sheet itself makes the app that.
    const subscription = AppState.addEventListener('change', (state) => setIsInBackground(state === 'background'));
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

const focusedReaders = new Set<ScanMachine>();

/** Set while the screen in front takes tags itself, to link or look up. */
export function focusedScanMachine(): ScanMachine | undefined {
  return [...focusedReaders][0];
}

/** Listens only while the screen is in front of the person. */
function useReaderLifetime(machine: ScanMachine): void {
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const covered = useCovered();
  useEffect(() => machine.setForeground(!isInBackground && !covered), [machine, isInBackground, covered]);
  useEffect(() => {
    machine.setFocused(isFocused);
    if (isFocused) focusedReaders.add(machine);
    return () => {
      focusedReaders.delete(machine);
      machine.setFocused(false);
    };
  }, [machine, isFocused]);
  useEffect(() => nfc?.onRadioChange(() => machine.reconsider()), [machine]);
}

/** Runs the scan machine for a screen, and looks up each tag in the register. */
export function useTagReader({ prompt, onTag, isContinuous = false }: Options): TagReader {
  const { t } = useTranslation();
  const register = useRegister();
  const confirm = useConfirm();
  const [candidates, setCandidates] = useState<FoundTag[]>([]);
  const [isMisread, setIsMisread] = useState(false);
  const [turn, setTurn] = useState(0);

  async function onRead({ readings, isScan }: TagRead): Promise<void> {
    try {
      const tags = (await identifyTag(register, readings)).map((tag) => ({ ...tag, isScan }));
      const [tag, otherOrder] = tags;
      setCandidates(otherOrder ? tags : []);
      if (tag && !otherOrder) await onTag(tag);
      setIsMisread(false);
    } catch (error) {
      setIsMisread(true);
      await confirm({ title: t('common.loadFailed'), message: (error as Error).message });
    }
    setTurn((count) => count + 1);
  }

  const latest = useRef({ prompt, onRead });
  useLayoutEffect(() => void (latest.current = { prompt, onRead }));
  const [machine] = useState(
    () =>
      new ScanMachine(nfc, {
        isContinuous,
        prompt: () => latest.current.prompt,
        onRead: (read) => latest.current.onRead(read),
      }),
  );
  useReaderLifetime(machine);
  useEffect(() => machine.subscribe(() => isBadRead(machine.getPhase()) && setIsMisread(true)), [machine]);
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [turn]);

  return {
    machine,
    phase: useSyncExternalStore(machine.subscribe, machine.getPhase),
    candidates,
    isMisread,
    onMisread: () => setIsMisread(true),
    turn,
    scrollRef,
    nextTurn() {
      machine.forgetLastTag();
      setCandidates([]);
      setTurn((count) => count + 1);
    },
  };
}
