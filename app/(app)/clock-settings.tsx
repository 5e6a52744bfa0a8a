export { ClockSettingsScreen as default } from '@/components/clock/clock-settings-screen';
