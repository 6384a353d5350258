export {MemberStack} from './MemberStack';
export {SetupStack} from './SetupStack';
