export { TwoStep } from '@/components/screens/two-step/TwoStep'
