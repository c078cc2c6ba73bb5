export { UnmatchedRouteScreen as default } from '@/ui/screens/unmatched-route-screen';
