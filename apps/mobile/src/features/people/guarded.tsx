import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@hei/shared';
import { Callout, Screen } from '../../components';
import { useWhyNot } from '../../hooks/useCan';

/** For a route whose whole screen is one action. Its address can be typed, so guarding its buttons is not enough. */
export function guarded<Props extends object>(action: Action, Guarded: ComponentType<Props>): ComponentType<Props> {
  return function GuardedScreen(props) {
    const { t } = useTranslation();
    const message = useWhyNot(action);
    if (message === undefined) return <Guarded {...props} />;
    return (
      <Screen title={t('roles.notAllowed')} testID="not-allowed">
        <Callout tone="neutral" message={message} />
      </Screen>
    );
  };
}
