export { StartScreen as default } from '../../components/start/StartScreen';
