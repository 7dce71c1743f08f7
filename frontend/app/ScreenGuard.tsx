import { Component, type ReactNode } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/common/EmptyState";
import { i18n } from "@/i18n/i18n";

interface Props {
  onLeave: () => void;
  children: ReactNode;
}

/** A screen that cannot be drawn, as from a mangled link, offers the way back and does not take the app down. */
export class ScreenGuard extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const leave = (): void => {
      this.props.onLeave();
      this.setState({ failed: false });
    };
    return (
      <EmptyState icon="alert-circle-outline" title={i18n.t("common.failed")}>
        <Button label={i18n.t("common.back")} onPress={leave} />
      </EmptyState>
    );
  }
}
