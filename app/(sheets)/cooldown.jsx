export { default } from '@/components/cooldown/CooldownScreen';
