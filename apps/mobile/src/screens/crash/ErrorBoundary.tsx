import { Component, type ReactElement, type ReactNode } from 'react';
import { t } from '@hei/shared';
import { Button, CentredCard, Text } from '../../components';
import { reportCrash } from '../../crash-reports/crash-reports';
import { forgetAddress } from '../../platform/address';

interface State {
  detail?: string;
}

function CrashScreen({ detail, onLeave }: { detail: string; onLeave(): void }): ReactElement {
  return (
    <CentredCard icon="alert-circle-outline" tone="fail" title={t('crash.title')} testID="crash-screen">
      <Text role="alert">{t('crash.message')}</Text>
      <Text selectable variant="caption" tone="secondary">
        {detail}
      </Text>
      <Button label={t('crash.home')} testID="crash-home" onPress={onLeave} />
    </CentredCard>
  );
}

/** The mode and its register sit above this, so they stay open while the screens start afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { detail: String(error) };
  }

  override componentDidCatch(error: unknown): void {
    void reportCrash(error);
  }

  private readonly leave = (): void => {
    forgetAddress();
    this.setState({ detail: undefined });
  };

  override render(): ReactNode {
    const { detail } = this.state;
    return detail === undefined ? this.props.children : <CrashScreen detail={detail} onLeave={this.leave} />;
  }
}
