import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Times are whole milliseconds since 1970. */
export interface Spec extends TurboModule {
    wallTime(): number;
    /** The shield record's own time, which setting the clock does not move. The wall time when there is no record. */
    sessionTime(): number;
    /** An IANA name such as `Europe/Berlin`. */
    timeZone(): string;
    /** Minutes east of UTC in the phone's zone at that instant. */
    utcOffsetAt(at: number): number;
    uses24HourClock(): boolean;
    /** The clock or the zone was set. */
    readonly onClockChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HushwallClock');
