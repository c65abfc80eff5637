import type { ReactNode } from 'react';

interface GroupProps {
    title: string;
    children: ReactNode;
}

export const Group = ({ title, children }: GroupProps) => (
    <section aria-label={title} className="card stack">
        <h2>{title}</h2>
        {children}
    </section>
);

export const Folded = ({ title, children }: GroupProps) => (
    <details className="card">
        <summary>{title}</summary>
        <div className="stack">{children}</div>
    </details>
);

/** A button for each label. */
export const Buttons = ({ actions }: { actions: Record<string, () => unknown> }) => (
    <div className="buttons">
        {Object.entries(actions).map(([label, act]) => (
            <button key={label} onClick={() => act()}>
                {label}
            </button>
        ))}
    </div>
);

interface ChoiceProps<Value extends string> {
    label: string;
    value: Value;
    options: readonly Value[];
    names?: Record<Value, string>;
    onChange(value: Value): void;
}

export const Choice = <Value extends string>({ label, value, options, names, onChange }: ChoiceProps<Value>) => (
    <label className="row">
        {label}
        <select value={value} onChange={event => onChange(event.target.value as Value)}>
            {options.map(option => (
                <option key={option} value={option}>
                    {names?.[option] ?? option}
                </option>
            ))}
        </select>
    </label>
);
