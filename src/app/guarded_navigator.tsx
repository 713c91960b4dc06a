import { type ReactElement, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashScreen } from "@/components/shell/crash_screen";

import { RootNavigator } from "./root_navigator";

export function GuardedNavigator(): ReactElement {
  const [resumes, setResumes] = useState(true);
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashScreen
          onRestart={(how) => {
            setResumes(how === "resume");
            resetErrorBoundary();
          }}
        />
      )}
    >
      <RootNavigator resumes={resumes} />
    </ErrorBoundary>
  );
}
