export { OrganisationScreen as default } from "@/components/organisation/organisation-screen";
