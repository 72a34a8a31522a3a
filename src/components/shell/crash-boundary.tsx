import { SplashScreen } from "expo-router";
import { Component, type ReactNode } from "react";

import { messageOf } from "@/lib/refusal";

import { FailurePage } from "./failure-page";

interface CrashState {
  cause: string | null;
}

/** A retry draws the screens again from the data in memory. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { cause: null };

  static getDerivedStateFromError(error: unknown): CrashState {
    return { cause: messageOf(error) };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (this.state.cause === null) return this.props.children;
    return (
      <FailurePage
        title="Something went wrong"
        message={`Your saved data is not affected. Cause: ${this.state.cause}`}
        retry={async () => this.setState({ cause: null })}
      />
    );
  }
}
