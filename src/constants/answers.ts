export const ANSWERS = {
    'Can I end Lock-in early?':
        'No. It ends only when its time is up. Calls, emergency screens, alarms and system settings always stay open.',
    'Does blocking work with the app closed?':
        'Yes, and after a restart too. Breaks and sessions end on time without the app.',
    'Why isn’t something blocked?':
        'Open “What to block” in Settings. The card at the top says what works, and has a button that mends the rest.',
    'Which minutes count towards my goal?':
        'Time in Focus, Lock-in and Sweat, less breaks and unlocks. A session that you end early counts once it has run for 10 minutes.',
    'Why aren’t my reps counted?':
        'Stand the phone up about two metres away, in good light, with your head and knees in view. Squat until your hips are below your knees.',
    'What moves to a new phone?':
        'Your settings, days, streak, milestones and summaries. Tasks and what you block stay on the phone where you made them.',
};
