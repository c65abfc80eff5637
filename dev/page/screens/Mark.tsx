export const Mark = () => (
    <svg className="icon mark" viewBox="0 0 48 48" aria-hidden>
        <path d="M24 12l10 4v8c0 6-4 10-10 12-6-2-10-6-10-12v-8z" />
    </svg>
);
