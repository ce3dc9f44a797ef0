// The entry of the one lazy chunk that may import Firestore. Expo loads every module that two lazy
// chunks share with the initial scripts, so a chunk per screen would delay the sign-in screen.

export { ActivityScreen } from './activity/ActivityScreen';
export { AdminLogScreen } from './admin/log/AdminLogScreen';
export { MemberScreen } from './admin/members/MemberScreen';
export { MembersScreen } from './admin/members/MembersScreen';
export { OrganizationScreen } from './admin/organization/OrganizationScreen';
export { WorkflowsScreen } from './admin/workflows/WorkflowsScreen';
export { CreateOrganizationScreen } from './auth/CreateOrganizationScreen';
export { DeactivatedScreen } from './auth/DeactivatedScreen';
export { DeleteAccountScreen } from './auth/DeleteAccountScreen';
export { InvitedScreen } from './auth/InvitedScreen';
export { JoinScreen } from './auth/JoinScreen';
export { BackgroundSync } from './BackgroundSync';
export { DashboardScreen } from './dashboard/DashboardScreen';
export { EditorScreen } from './editor/EditorScreen';
export { AllRequestsScreen } from './finance/all-requests/AllRequestsScreen';
export { PayManyScreen } from './finance/pay-many/PayManyScreen';
export { ReportScreen } from './finance/reports/ReportScreen';
export { InboxScreen } from './inbox/InboxScreen';
export { ImportScreen } from './invites/import/ImportScreen';
export { InvitesScreen } from './invites/InvitesScreen';
export { HomeScreen } from './requests/HomeScreen';
export { RequestScreen } from './requests/RequestScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { SideBar } from './tabs/SideBar';
export { TabNavigator } from './tabs/TabNavigator';
