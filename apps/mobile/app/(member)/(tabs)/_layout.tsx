export { TabNavigator as default } from '@/widgets/navigation/TabNavigator';
