export { MatchScreen as default } from '@/components/match/MatchScreen';
