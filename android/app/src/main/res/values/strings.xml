<resources>
    <string name="app_name">Hushwall</string>

    <string name="service_summary">Blocks the apps and websites you choose</string>
    <string name="service_description">During a session, this service checks which apps are on screen and reads the address bar of your browser, so that it can cover the apps and websites you chose. What it reads is not saved and never leaves this phone.</string>

    <string name="backup_title">Backup blocking</string>
    <string name="backup_text">Keeps your apps blocked if the accessibility service stops.</string>

    <string name="shield_title">Blocked by %1$s</string>
    <string name="shield_focus_until">Focus until %1$s</string>
    <string name="shield_lockin_until">Lock-in until %1$s</string>
    <string name="shield_sweat_until">Sweat until %1$s</string>
    <string name="shield_whole_host">This browser does not show which page is open, so the whole site is blocked here.</string>
    <string name="shield_unreadable_browser">This browser does not show which site is open, so Lock-in blocks all of it.</string>
    <string name="shield_close">Close</string>
    <string name="shield_leave_site">Leave this site</string>
</resources>
