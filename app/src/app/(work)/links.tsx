export { LinksScreen as default } from '../../components/share/LinksScreen';
