import { SplashScreen } from "expo-router";
import { Component, type ReactNode } from "react";

import { getErrorText } from "@/lib/errors";
import { ErrorScreen } from "@/screens/error-screen";

interface ErrorBoundaryState {
  cause: string | null;
}

/** A retry draws the screens again from the data in memory. */
export class RootErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: getErrorText(error) };
  }

  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (this.state.cause === null) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message={`Your saved data is not affected. Cause: ${this.state.cause}`}
        retry={async () => this.setState({ cause: null })}
      />
    );
  }
}
