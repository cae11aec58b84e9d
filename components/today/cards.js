import AppointmentPrompt from '@/components/appointments/AppointmentPrompt';
import RecentConcerns from '@/components/bleeding/RecentConcerns';
import UnfinishedCheckIn from '@/components/checkIn/UnfinishedCheckIn';
import CheckUpOffer from '@/components/checkUps/CheckUpOffer';
import CourseCard from '@/components/course/CourseCard';
import DueDoses from '@/components/doses/DueDoses';
import LowSupplies from '@/components/doses/LowSupplies';
import QuickLog from '@/components/episodes/QuickLog';
import RecentHighPressure from '@/components/measurements/RecentHighPressure';
import NightOffer from '@/components/night/NightOffer';
import GoalCard from '@/components/onboarding/GoalCard';
import QuestionsOffer from '@/components/onboarding/QuestionsOffer';
import CheckInPrompt from '@/components/today/CheckInPrompt';
import HeadsUp from '@/components/today/HeadsUp';
import { todayCard } from '@/components/today/todayCard';
import YourWeek from '@/components/today/YourWeek';
import Cautions from '@/components/treatments/Cautions';
import NearChecks from '@/components/treatments/NearChecks';
import TrialCard from '@/components/trials/TrialCard';
import { useAppointmentPrompt } from '@/hooks/appointments/useAppointments';
import { useUnseenConcerns } from '@/hooks/bleeding/useUnseenConcerns';
import { useUnfinishedCheckIn } from '@/hooks/checkIn/useDrafts';
import { useCheckUpOffer } from '@/hooks/checkUps/useCheckUpOffer';
import { useCourseOffer, useIsOnCourse } from '@/hooks/course/useCourseCards';
import { useDueDoses } from '@/hooks/doses/useDoses';
import { useLowSupplies } from '@/hooks/doses/useSupplies';
import { useHighPressure } from '@/hooks/measurements/useMeasurements';
import { useNightOffer } from '@/hooks/night/useNightOffer';
import { useGoalCard, useQuestionsOffer } from '@/hooks/onboarding/useWelcomeCards';
import { useHeadsUp } from '@/hooks/patterns/useHeadsUp';
import { useNearChecks, useNewCautions } from '@/hooks/treatments/useTreatmentNotices';
import { useCurrentTrial } from '@/hooks/trials/useTrials';

const everyDay = () => true;

// Every card that Today can show. Among cards of one kind, the earlier line comes first.
export const CARDS = [
	todayCard('seeADoctor', 'safety', useUnseenConcerns, RecentConcerns),
	todayCard('highPressure', 'safety', useHighPressure, RecentHighPressure),
	todayCard('checkIn', 'checkIn', everyDay, CheckInPrompt),
	todayCard('unfinishedCheckIn', 'unfinished', useUnfinishedCheckIn, UnfinishedCheckIn),
	todayCard('questions', 'offer', useQuestionsOffer, QuestionsOffer),
	todayCard('treatmentCautions', 'safety', useNewCautions, Cautions),
	todayCard('dueDoses', 'due', useDueDoses, DueDoses),
	todayCard('appointment', 'timely', useAppointmentPrompt, AppointmentPrompt),
	todayCard('lowSupplies', 'timely', useLowSupplies, LowSupplies),
	todayCard('nearChecks', 'timely', useNearChecks, NearChecks),
	todayCard('quickLog', 'quickLog', everyDay, QuickLog),
	todayCard('headsUp', 'headsUp', useHeadsUp, HeadsUp),
	todayCard('week', 'week', everyDay, YourWeek),
	todayCard('trial', 'ongoing', useCurrentTrial, TrialCard),
	todayCard('goal', 'ongoing', useGoalCard, GoalCard),
	todayCard('nightOffer', 'tonight', useNightOffer, NightOffer),
	todayCard('course', 'ongoing', useIsOnCourse, CourseCard),
	todayCard('checkUp', 'offer', useCheckUpOffer, CheckUpOffer),
	todayCard('courseOffer', 'offer', useCourseOffer, CourseCard),
];
