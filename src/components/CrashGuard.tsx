import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Body } from './Body';
import { CircleAlert } from './icons';
import { Notice } from './Notice';
import { Screen } from './Screen';

const Crashed = ({ resetErrorBoundary }: FallbackProps) => (
    <Screen title="Something went wrong">
        <Body>
            <Notice
                icon={CircleAlert}
                title="This screen couldn’t be shown"
                text="A running session and its shield are not affected."
                action={{ label: 'Try again', onPress: resetErrorBoundary }}
            />
        </Body>
    </Screen>
);

export const CrashGuard = ({ children }: { children: ReactNode }) => (
    <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
