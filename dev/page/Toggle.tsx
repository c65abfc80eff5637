interface Props {
    label: string;
    on: boolean;
    onChange(on: boolean): void;
}

export const Toggle = ({ label, on, onChange }: Props) => (
    <label className="row">
        {label}
        <input type="checkbox" role="switch" checked={on} onChange={event => onChange(event.target.checked)} />
    </label>
);
