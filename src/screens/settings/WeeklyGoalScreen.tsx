const WeeklyGoalScreen = () => null;

export default WeeklyGoalScreen;
